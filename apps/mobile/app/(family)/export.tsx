export { ArchiveScreen as default } from '../../src/features/export/archive-screen';
