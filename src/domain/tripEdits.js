import { redatePacket } from './redating';
import { activatePacket } from './status';
import { needsVetRenewal } from '../validation/packetForms';

const resolveVetAuthorization = (packet, values) => {
  if (!needsVetRenewal(packet, values)) {
    return packet.vetAuthorization;
  }
  return values.vetRenewal === 'renew' ? values.vetAuthorization : undefined;
};

/** Applies the trip form's validated values to packet. */
export const applyTripValues = (packet, values) => ({
  ...redatePacket(packet, values),
  title: values.title,
  tags: values.tags,
  homeAddress: values.homeAddress,
  departureTime: values.departureTime,
  returnTime: values.returnTime,
  vetAuthorization: resolveVetAuthorization(packet, values),
});

/** Starts a new trip from a past one: the packet is active again and not yet exported. */
export const reusePacket = (packet, values) =>
  activatePacket({ ...applyTripValues(packet, values), lastExportedAt: undefined });
