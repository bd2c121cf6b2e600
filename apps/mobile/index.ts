import { registerApp } from './src/register-app';
import { createServices } from './src/services/create-services';

registerApp(createServices());
