import { useQuery } from "@tanstack/react-query";
import { createContext, useContext, useMemo } from "react";
import { fetchMarket } from "../services/api/marketApi";
import { createFormatters } from "../utils/formatters";
import { useAuth } from "./AuthContext";

// Applies only until the first response of the first launch.
const DEFAULT_MARKET = { countryCode: "US", currency: "USD", locale: "en-US", supportEmail: null };
const MARKET_STALE_TIME_MS = 24 * 60 * 60 * 1000;

const FormattersContext = createContext(null);

/** Returns the deployment's `{countryCode, currency, locale, supportEmail}`. */
export function useMarket() {
  const { data } = useQuery({
    queryKey: ["market"],
    queryFn: fetchMarket,
    staleTime: MARKET_STALE_TIME_MS,
    meta: { persist: true },
  });
  return data ?? DEFAULT_MARKET;
}

/** Builds the formatters once, because an Intl constructor is slow on Hermes. */
export function FormattersProvider({ children }) {
  const { locale, currency } = useMarket();
  const units = useAuth().profile?.units ?? "metric";
  const formatters = useMemo(
    () => createFormatters({ locale, currency, units }),
    [locale, currency, units],
  );

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** @returns {ReturnType<typeof createFormatters>} */
export function useFormatters() {
  return useContext(FormattersContext);
}
