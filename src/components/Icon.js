import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons";

/** Decorative: the control around an icon carries the accessible name. */
export default function Icon({ name, color, size = 22 }) {
  return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
