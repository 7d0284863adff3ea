import {createFieldLinks} from '../../fakes/mesh/fieldLinks';

const setClusters = ({mesh, phones}, clusters) => {
  mesh.setLinks(null);
  phones.forEach((phone, index) => phone.radio.setCluster(clusters[index % clusters.length]));
};

/** `findLink(senderIndex, receiverIndex)` takes indexes of `phones`. Other radios have no link. */
const setPhoneLinks = ({mesh, phones}, findLink) => {
  const radioIds = phones.map(phone => phone.radio.id);
  mesh.setLinks((senderId, receiverId) =>
    radioIds.includes(senderId) && radioIds.includes(receiverId)
      ? findLink(radioIds.indexOf(senderId), radioIds.indexOf(receiverId))
      : null,
  );
};

const formOneCluster = simulation => setClusters(simulation, [0]);

const formLine = simulation => setClusters(simulation, [0, 1, 2, 3]);

const formBridgedGroups = simulation => {
  if (!simulation.mesh.getRadio('b000')) {
    simulation.mesh.addRadio({id: 'b000', role: 'repeater', cluster: 31});
  }
  setClusters(simulation, [30, 32]);
};

/** Only phone 0 reaches phone 1. It hears the others so well that their relays cancel its own. */
const formCancelledRelay = simulation =>
  setPhoneLinks(simulation, (senderIndex, receiverIndex) => {
    const indexes = [senderIndex, receiverIndex];
    if (indexes.includes(1)) {
      return indexes.includes(0) ? {snrDb: -10} : null;
    }
    return {snrDb: indexes.includes(0) ? 11 : -15};
  });

/** Each direction of each pair has a link or none, so many links are one-way. */
const formRandomMatrix = simulation => {
  const {phones, random} = simulation;
  const drawLink = () => (random.getFloat() < 0.5 ? {snrDb: 35 * random.getFloat() - 20} : null);
  const links = phones.map(() => phones.map(drawLink));
  setPhoneLinks(simulation, (senderIndex, receiverIndex) => links[senderIndex][receiverIndex]);
};

const formField = simulation => {
  const {phones, clock, random} = simulation;
  const radioIds = phones.map((_, index) => index);
  setPhoneLinks(
    simulation,
    createFieldLinks({clock, random, radioIds, widthM: 2400, heightM: 1200}),
  );
};

/** Each arranges the radios of a simulation so that every phone can reach every other one. */
export const CONNECTED_TOPOLOGIES = [
  formOneCluster,
  formLine,
  formBridgedGroups,
  formCancelledRelay,
];

export const TOPOLOGIES = [...CONNECTED_TOPOLOGIES, formRandomMatrix, formField];
