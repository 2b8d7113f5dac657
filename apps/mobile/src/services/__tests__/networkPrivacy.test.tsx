import NetInfo from "@react-native-community/netinfo";
import { launchApp, storeParcel } from "../../../test/appDriver";
import { listRequests } from "../../../test/mockApi";

beforeEach(async () => {
  await storeParcel("EE314159268JP");
  await launchApp();
});

it("requests only its own API at launch", () => {
  expect(listRequests("get", "").map(({ baseURL, url }) => baseURL + url)).toEqual([
    "https://api.tiba.test/rates",
    "https://api.tiba.test/config/tariffs",
    "https://api.tiba.test/config/traveller-rules",
    "https://api.tiba.test/config/contact",
    "https://api.tiba.test/tracking/EE314159268JP",
  ]);
});

it("sends no identifying header, parameter or cookie", () => {
  const [{ headers, params, withCredentials }] = listRequests("get", "/tracking");

  expect({ headers: { ...headers }, params, withCredentials }).toEqual({
    headers: { Accept: "application/json, text/plain, */*" },
    withCredentials: false,
  });
});

it("turns off NetInfo's request to a third-party host", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
