export { UnsentUploadsScreen as default } from '../../src/features/uploads/unsent-uploads-screen';
