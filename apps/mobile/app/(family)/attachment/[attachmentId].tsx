export { AttachmentScreen as default } from '../../../src/features/attachments/attachment-screen';
