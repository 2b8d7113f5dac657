import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native";
import { queryClient } from "../src/services/queryClient";
import { hideSnackbar } from "../src/services/snackbar";
import { resetMockApi } from "./mockApi";

configure({ asyncUtilTimeout: 3000 });

const writeToStorage = AsyncStorage.setItem.getMockImplementation();

beforeEach(async () => {
  // 03:00 on 10 January in Jakarta.
  jest.useFakeTimers({ now: new Date("2027-01-09T20:00:00Z") });
  jest.clearAllMocks();
  AsyncStorage.setItem.mockImplementation(writeToStorage);
  await AsyncStorage.clear();
  jest.requireMock("expo-secure-store").secrets.clear();
  focusManager.setFocused(true);
  resetMockApi();
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
  hideSnackbar();
});
