export { UploadsScreen as default } from '../../src/features/uploads/uploads-screen';
