export { NewGroupScreen as default } from "../../../features/group-editor/new-group-screen";
