export { EditPersonScreen as default } from '../../../../src/features/people/edit-person-screen';
