export { updateContentSnapshot as default } from "../../dev/node/contentSnapshot";
