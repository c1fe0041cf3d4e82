import { OPTION_VALUES } from '../options.js';

// A desktop window shows the app at phone size beside the panel. A narrow one shows the app alone.
const PANEL_CSS = `
    #options { display: none; }
    @media (min-width: 900px) {
        body { display: flex; align-items: center; justify-content: center; gap: 48px; background: #e9e7e3; }
        #root { flex: none; width: 390px; height: min(844px, 100%); overflow: hidden; }
        #options { display: grid; gap: 10px; font: 14px system-ui; }
        #options label { display: grid; grid-template-columns: 100px 140px; }
    }`;

function createOptionField(options, name) {
    const select = document.createElement('select');
    select.append(...OPTION_VALUES[name].map((value) => new Option(value, value, false, value === options[name])));
    select.onchange = () => {
        options[name] = select.value;
    };
    const label = document.createElement('label');
    label.append(name, select);
    return label;
}

export function mountOptionsPanel(options) {
    const panel = Object.assign(document.createElement('form'), { id: 'options' });
    panel.append('Simulated phone', ...Object.keys(OPTION_VALUES).map((name) => createOptionField(options, name)));
    document.head.append(Object.assign(document.createElement('style'), { textContent: PANEL_CSS }));
    document.body.append(panel);
}
