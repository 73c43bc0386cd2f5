export { WatchDetailsScreen as default } from '../../../../features/watches/watch-details-screen';
