export { GroupTabsLayout as default } from "../../../../../features/groups/group-tabs-layout";
