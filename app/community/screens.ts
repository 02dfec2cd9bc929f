export { BlockedScreen } from './BlockedScreen';
export { FeedScreen } from './FeedScreen';
export { NewPostScreen } from './NewPostScreen';
export { PostScreen } from './PostScreen';
