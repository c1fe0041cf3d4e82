import { useSelector } from 'react-redux';
import { selectThumbPath } from '../store/selectors.js';
import Thumbnail from './Thumbnail.js';

export default function RecordThumbnail({ record, ...thumbnailProps }) {
    const path = useSelector((state) => selectThumbPath(state, record));
    return <Thumbnail path={path} {...thumbnailProps} />;
}
