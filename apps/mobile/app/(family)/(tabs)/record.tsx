export { RecordScreen as default } from '../../../src/features/recording/setup/record-screen';
