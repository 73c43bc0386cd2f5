export { NewClassScreen as default } from '../../../features/classes/new-class-screen';
