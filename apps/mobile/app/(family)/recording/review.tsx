export { ReviewScreen as default } from '../../../src/features/recording/review/review-screen';
