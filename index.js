import { registerRootComponent } from 'expo';
import App from './App.js';
import phoneServices from './src/api/phoneServices.js';

registerRootComponent(() => <App services={phoneServices} />);
