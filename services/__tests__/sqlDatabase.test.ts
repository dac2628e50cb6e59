jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));

function loadModules() {
  jest.resetModules();
  return { ...require("expo-sqlite"), ...require("../sqlDatabase") };
}

test("concurrent and later calls share one native handle", async () => {
  const { openDatabase, openDatabaseAsync } = loadModules();
  await Promise.all([openDatabase(), openDatabase()]);
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("opening can be retried after a failure", async () => {
  const { openDatabase, openDatabaseAsync } = loadModules();
  openDatabaseAsync.mockRejectedValueOnce(new Error("The disk is full"));
  await expect(openDatabase()).rejects.toThrow("The disk is full");
  await expect(openDatabase()).resolves.toHaveProperty("query");
});
