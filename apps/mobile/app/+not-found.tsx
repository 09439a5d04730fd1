export { PageNotFoundScreen as default } from "../features/shell/page-not-found-screen";
