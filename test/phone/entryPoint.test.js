import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index.js';
import { installAppContainer } from '../support/nativeModules/expoFileSystem.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-file-system', () => require('../support/nativeModules/expoFileSystem.js'));
jest.mock('expo-media-library', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('../support/createMemoryStorage.js').createMemoryStorage(),
);
jest.mock('react-native-share', () => ({}));

installAppContainer();

test("index.js starts the app on the phone's adapters", async () => {
    const [Root] = registerRootComponent.mock.lastCall;
    render(<Root />);
    expect(
        await screen.findByText('No doodles yet — draw something and copy it', {}, { timeout: 30000 }),
    ).toBeVisible();
    expect(screen.queryByText(/Could not|could not/)).toBeNull();
});
