import { configure } from "@testing-library/react-native";

// In fake time, which passes instantly.
configure({ asyncUtilTimeout: 2000 });

// On Android the import looks up native modules that jest-expo does not mock.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
