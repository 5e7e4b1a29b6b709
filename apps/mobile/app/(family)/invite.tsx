export { InviteScreen as default } from '../../src/features/family/invite-screen';
