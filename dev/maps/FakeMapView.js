const FakeMapView = () => null;

export default FakeMapView;
