import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import FileText from "lucide-react-native/icons/file-text";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list";
import { useToast } from "@/components/ui/toast.provider";
import { useOperatorLinks } from "@/shared/api/account.queries";

/** The links that the server's operator has configured, if any. */
export function OperatorLinkGroup(): ReactElement | null {
  const { data: urls } = useOperatorLinks();
  const showToast = useToast();
  const links = [
    { label: "Terms of use", icon: FileText, url: urls?.termsUrl },
    { label: "Privacy policy", icon: ShieldCheck, url: urls?.privacyUrl },
    { label: "Contact us", icon: LifeBuoy, url: urls?.contactUrl },
  ].flatMap(({ url, ...link }) => (url ? [{ ...link, url }] : []));
  if (links.length === 0) return null;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() =>
      showToast({ tone: "danger", title: "No app can open this link", message: url }),
    );
  }

  return (
    <ListGroup>
      {links.map(({ label, icon, url }) => (
        <ListRow
          key={label}
          label={label}
          icon={icon}
          right={<Icon icon={ArrowUpRight} tone="secondary" size={18} />}
          onPress={() => openLink(url)}
        />
      ))}
    </ListGroup>
  );
}
