export { AuthLayout as default } from '../../src/application/auth-layout';
