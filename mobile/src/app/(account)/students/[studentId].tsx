export { EditStudentScreen as default } from '../../../features/roster/edit-student-screen';
