export { JoinScreen as default } from '../../src/features/family/join-screen';
