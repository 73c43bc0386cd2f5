export { DashboardOptionsScreen as default } from '../../../../features/dashboard/dashboard-options-screen';
