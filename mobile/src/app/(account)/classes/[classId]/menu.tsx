export { ClassMenuScreen as default } from '../../../../features/classes/class-menu-screen';
