export { GroupLayout as default } from "../../../../features/groups/group-layout";
