import {HOUR_MS, SECOND_MS} from '../../../src/timeUnits';
import {createFakeRadioLink} from '../../fakes/mesh/fakeRadioLink';
import {createTestMesh} from './testMesh';

const CONNECTION_FAILED = {code: 'RADIO_CONNECTION_FAILED'};

describe('scanning', () => {
  const createScanner = nearbyRadioIds => {
    const {clock, mesh} = createTestMesh();
    const link = createFakeRadioLink({mesh, clock, nearbyRadioIds});
    const radios = [];
    const errors = [];
    const startScan = () =>
      link.startScan({onRadio: radio => radios.push(radio), onError: error => errors.push(error)});
    return {clock, mesh, link, radios, errors, startScan};
  };

  test('lists only the powered nearby radios', async () => {
    const {clock, mesh, radios, startScan} = createScanner(['on', 'off']);
    mesh.addRadio({id: 'on', name: 'Meshtastic_ab12', rssi: -70});
    mesh.addRadio({id: 'off', isPowered: false});
    mesh.addRadio({id: 'distant'});

    startScan();
    await clock.advanceTime(0);

    expect(radios).toEqual([{id: 'on', name: 'Meshtastic_ab12', rssi: -70}]);
  });

  test('omits a connected radio', async () => {
    const {clock, mesh, link, radios, startScan} = createScanner(['a']);
    mesh.addRadio({id: 'a'});
    await link.connect('a');

    startScan();
    await clock.advanceTime(0);

    expect(radios).toEqual([]);
  });

  test('reports a radio that is switched on during the scan', async () => {
    const {clock, mesh, radios, startScan} = createScanner(['a']);
    const radio = mesh.addRadio({id: 'a', isPowered: false});
    startScan();
    await clock.advanceTime(0);

    radio.setPower(true);

    expect(radios).toMatchObject([{id: 'a'}]);
  });

  test('reports nothing after it is stopped', async () => {
    const {clock, mesh, radios, startScan} = createScanner(['a']);
    mesh.addRadio({id: 'a'});
    const stopScan = startScan();

    stopScan();
    await clock.advanceTime(0);

    expect(radios).toEqual([]);
  });

  test('fails while Bluetooth is off', async () => {
    const {clock, mesh, link, radios, errors, startScan} = createScanner(['a']);
    mesh.addRadio({id: 'a'});
    link.setBluetoothState('off');

    startScan();
    await clock.advanceTime(0);

    expect({radios, errors}).toMatchObject({radios: [], errors: [{code: 'BLUETOOTH_OFF'}]});
  });
});

describe('connecting', () => {
  test('resolves with the radio info', async () => {
    const expectedInfo = {
      model: 'WISMESH_TAG',
      firmwareVersion: '2.7.26',
      role: 'repeater',
      hasFactoryPin: false,
      batteryPct: null,
      isCharging: true,
    };
    const {link, radio} = createTestMesh().addDisconnectedNode(expectedInfo);

    const info = await link.connect(radio.id, {isReconnection: false});

    expect(info).toMatchObject(expectedInfo);
  });

  test('takes the time set by setConnectDelay', async () => {
    const {clock, addDisconnectedNode} = createTestMesh();
    const {link, radio} = addDisconnectedNode();
    link.setConnectDelay(SECOND_MS);

    await clock.advanceUntilSettled(link.connect(radio.id));

    expect(clock.getTime()).toBe(SECOND_MS);
  });

  test('rejects when the radio is off', async () => {
    const {link, radio} = createTestMesh().addDisconnectedNode({isPowered: false});

    await expect(link.connect(radio.id)).rejects.toMatchObject(CONNECTION_FAILED);
  });

  test('rejects when the radio is not nearby', async () => {
    const {mesh, addDisconnectedNode} = createTestMesh();
    const {link} = addDisconnectedNode();
    mesh.addRadio({id: 'distant'});

    await expect(link.connect('distant')).rejects.toMatchObject(CONNECTION_FAILED);
  });

  test('rejects when the radio has another phone', async () => {
    const {clock, mesh, addNode} = createTestMesh();
    const {radio} = await addNode();
    const otherLink = createFakeRadioLink({mesh, clock});

    await expect(otherLink.connect(radio.id)).rejects.toMatchObject(CONNECTION_FAILED);
  });

  test('releases the previous radio', async () => {
    const {clock, mesh} = createTestMesh();
    const radios = ['a', 'b'].map(id => mesh.addRadio({id}));
    const link = createFakeRadioLink({mesh, clock});
    await link.connect('a');

    await link.connect('b');

    expect(radios.map(radio => radio.isConnectable())).toEqual([true, false]);
  });
});

describe('a reconnection', () => {
  test('stays pending until the radio is switched on', async () => {
    const {clock, addDisconnectedNode} = createTestMesh();
    const {link, radio} = addDisconnectedNode({isPowered: false});
    clock.setTimeout(() => radio.setPower(true), HOUR_MS);

    await clock.advanceUntilSettled(link.connect(radio.id, {isReconnection: true}));

    expect(clock.getTime()).toBe(HOUR_MS);
  });

  test.each([
    ['disconnect is called', link => link.disconnect(), 'RADIO_CONNECTION_FAILED'],
    ['Bluetooth is switched off', link => link.setBluetoothState('off'), 'BLUETOOTH_OFF'],
  ])('rejects when %s', async (_, interruptConnection, code) => {
    const {link, radio} = createTestMesh().addDisconnectedNode({isPowered: false});
    const connection = link.connect(radio.id, {isReconnection: true});

    interruptConnection(link);

    await expect(connection).rejects.toMatchObject({code});
  });
});

describe('the disconnect event', () => {
  test.each([
    ['dropConnection is called', link => link.dropConnection()],
    ['Bluetooth is switched off', link => link.setBluetoothState('off')],
  ])('fires when %s', async (_, interruptConnection) => {
    const node = await createTestMesh().addNode();

    interruptConnection(node.link);

    expect(node.disconnectCount).toBe(1);
  });

  test('does not fire for a requested disconnection', async () => {
    const node = await createTestMesh().addNode();

    await node.link.disconnect();

    expect(node.disconnectCount).toBe(0);
  });
});

test('watchBluetoothState reports the current state and each change', () => {
  const {link} = createTestMesh().addDisconnectedNode();
  const states = [];
  link.watchBluetoothState(state => states.push(state));

  link.setBluetoothState('unauthorized');

  expect(states).toEqual(['on', 'unauthorized']);
});
