export { StudentSummaryScreen as default } from '../../../../../features/summary/student-summary-screen';
