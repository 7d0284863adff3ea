import {Camera} from 'react-native-vision-camera';

// Android's default implementation, a SurfaceView, does not support clipping or transparency.
const BackCamera = props => <Camera device="back" implementationMode="compatible" {...props} />;

export default BackCamera;
