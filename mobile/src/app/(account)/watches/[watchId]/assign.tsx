export { AssignWatchScreen as default } from '../../../../features/watches/assign-watch-screen';
