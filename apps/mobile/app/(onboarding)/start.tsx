export { StartScreen as default } from '../../src/features/family/start-screen';
