export { NewPersonScreen as default } from '../../../src/features/people/new-person-screen';
