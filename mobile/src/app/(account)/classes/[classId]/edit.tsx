export { EditClassScreen as default } from '../../../../features/classes/edit-class-screen';
