export { createDemoGroup } from "./demo-group";
export { generateGroup } from "./generate-group";
