import { App } from "@tiba/mobile/src/App";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { browserAdapters } from "./browserAdapters";
import { PhoneFrame } from "./PhoneFrame";

const MAX_PHONE_WIDTH = 500;

const { protocol, hostname, port } = window.location;
// `npm run dev` sets the API's port. The exported preview is served by the API itself.
const apiUrl = `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_PREVIEW_API_PORT ?? port}`;

function Preview(): ReactElement {
  return window.innerWidth > MAX_PHONE_WIDTH ? (
    <PhoneFrame />
  ) : (
    <App apiUrl={apiUrl} adapters={browserAdapters} />
  );
}

registerRootComponent(Preview);
