import { configure } from "@testing-library/react-native";

// In fake time, which passes instantly.
configure({ asyncUtilTimeout: 2000 });
