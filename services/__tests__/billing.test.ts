import { billing } from "../billing";

const mockModule = { getProducts: jest.fn(), listTransactions: jest.fn() };

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo", () => ({ requireNativeModule: () => mockModule }));

test("plans have the store's prices, with the yearly plan first", async () => {
  mockModule.getProducts.mockResolvedValue([
    { id: "mebae.vip.monthly", price: 149, displayPrice: "฿149" },
    { id: "mebae.vip.yearly", price: 990, displayPrice: "฿990" },
  ]);
  expect(await billing.getPlans()).toEqual([
    { id: "mebae.vip.yearly", period: "yearly", price: 990, displayPrice: "฿990" },
    { id: "mebae.vip.monthly", period: "monthly", price: 149, displayPrice: "฿149" },
  ]);
});

test("a store without the products is an error", async () => {
  mockModule.getProducts.mockResolvedValue([]);
  await expect(billing.getPlans()).rejects.toThrow("no VIP product");
});

test("restoring and finishing work without the module's iOS-only functions", async () => {
  const transaction = { id: "token", receipt: "token", isFinished: false };
  mockModule.listTransactions.mockResolvedValue([transaction]);
  expect(await billing.restore()).toEqual([transaction]);
  await expect(billing.finishTransaction(transaction.id)).resolves.toBeUndefined();
});
