/** The credential pair that the stand-in portal accepts. */
export const TEST_LOGIN = { username: "demo", password: "tiba-demo-2027" };
