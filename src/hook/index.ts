import { createContext, use } from "react";
import { useDispatch, useSelector } from "react-redux";
import type { Running } from "../redux/start";
import type { AppStore, RootState } from "../redux/store";

export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Running | null>(null);
export const useServices = (): Running => use(ServicesContext)!;
