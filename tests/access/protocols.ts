const NUMBERS = { icmp: 1, igmp: 2, tcp: 6, udp: 17, gre: 47, 'ipv6-icmp': 58, sctp: 132 };

/** IANA's number. Given the destination, `icmp` is that family's. */
export const protocolNumber = (protocol, address = '') =>
  protocol === 'icmp' && address.includes(':') ? 58 : (NUMBERS[protocol] ?? Number(protocol));
