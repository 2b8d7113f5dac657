export { contactResource, openContactChannel, usePhoneChannel } from "./contactChannels";
export { ContactScreen } from "./ContactScreen";
