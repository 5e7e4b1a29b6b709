export { RootLayout as default } from '../src/application/root-layout';
