export { EditGroupScreen as default } from "../../../../features/group-editor/edit-group-screen";
