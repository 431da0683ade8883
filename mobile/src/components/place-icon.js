import Anchor from 'lucide-react-native/icons/anchor';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import Store from 'lucide-react-native/icons/store';
import TrainFront from 'lucide-react-native/icons/train-front';
import Umbrella from 'lucide-react-native/icons/umbrella';

const ICONS = {
  airport: Plane,
  town: Building,
  district: Building,
  street: Signpost,
  address: House,
  hotel: BedDouble,
  beach: Umbrella,
  sight: Landmark,
  station: TrainFront,
  port: Anchor,
  venue: Store,
};

export const placeIcon = (place) => ICONS[place?.kind] ?? MapPin;
