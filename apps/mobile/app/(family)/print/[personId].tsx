export { PrintScreen as default } from '../../../src/features/export/print/print-screen';
