export { LiveScreen as default } from '../../../src/features/recording/live/live-screen';
