export { BulkAssignmentScreen as default } from '../../../../features/watches/bulk-assignment-screen';
