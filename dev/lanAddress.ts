import { networkInterfaces } from "node:os";

/** Interfaces of containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|tun|utun|tailscale|wg)/i;

/** Returns this machine's IPv4 address on the local network, or loopback when it has none. */
export function findLanAddress(): string {
  const lanInterface = Object.entries(networkInterfaces())
    .filter(([interfaceName]) => !VIRTUAL_INTERFACE_PATTERN.test(interfaceName))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return lanInterface?.address ?? "127.0.0.1";
}
