import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import Fuel from 'lucide-react-native/icons/fuel';
import Gauge from 'lucide-react-native/icons/gauge';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import Mountain from 'lucide-react-native/icons/mountain';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Ruler from 'lucide-react-native/icons/ruler';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Tent from 'lucide-react-native/icons/tent';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import type { DashboardSymbol } from '@/domain/dashboards/dashboard';

export const DASHBOARD_SYMBOL_ICONS: Record<DashboardSymbol, LucideIcon> = {
  'drafting-compass': DraftingCompass,
  house: House,
  'chef-hat': ChefHat,
  plane: Plane,
  dumbbell: Dumbbell,
  hammer: Hammer,
  ruler: Ruler,
  scale: Scale,
  thermometer: Thermometer,
  gauge: Gauge,
  timer: Timer,
  flask: FlaskConical,
  'cooking-pot': CookingPot,
  cake: CakeSlice,
  coffee: Coffee,
  wine: Wine,
  apple: Apple,
  'shopping-basket': ShoppingBasket,
  car: Car,
  fuel: Fuel,
  bike: Bike,
  sailboat: Sailboat,
  globe: Globe,
  luggage: Luggage,
  heart: Heart,
  footprints: Footprints,
  baby: Baby,
  'paw-print': PawPrint,
  mountain: Mountain,
  tent: Tent,
  wrench: Wrench,
  'paint-roller': PaintRoller,
  scissors: Scissors,
  shirt: Shirt,
  sprout: Sprout,
  sun: Sun,
  zap: Zap,
  'hard-drive': HardDrive,
  'graduation-cap': GraduationCap,
  briefcase: Briefcase,
  camera: Camera,
  star: Star,
};
