import { fireEvent, screen } from '@testing-library/react-native';
import { expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';

async function finishLesson(title) {
    const services = await renderApp();
    await pressControl('Tutorials', 'tab');
    await pressControl(`${title} lesson`);
    fireEvent.scroll(screen.getByLabelText('Steps'), { nativeEvent: { contentOffset: { x: 720 } } });
    return services;
}

test("Home's empty state leads to the first lesson", async () => {
    await renderApp();
    await pressControl('Show me how');
    await expectText('Frame your drawing');
});

test('a finished lesson gets a stored tick', async () => {
    const services = await finishLesson('Erase');
    await pressControl('Done');
    expect(await screen.findByRole('button', { name: 'Erase lesson, completed' })).toBeOnTheScreen();
    await expectStoredData(services, 'tutorials', [{ lessonId: 'erase', completed: true }]);
});

test.each([
    ['Copy', 'Take photo'],
    ['Erase', 'Take photo'],
    ['Animate', 'Duplicate frame'],
    ['Place', 'Record'],
    ['Record', 'Save scene'],
])('with no doodles, "Try it" in %s opens the screen that has "%s"', async (title, name) => {
    await finishLesson(title);
    await pressControl('Try it');
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
