/**
 * World manufacturer identifiers (a VIN's first three characters) that are common in UK stock.
 * The list only ranks readings, so a VIN from any other manufacturer is still read.
 */
const COMMON_IDENTIFIERS = `
  AAV AFA AHT
  JAA JDA JF1 JF2 JHL JHM JM0 JM1 JMA JMB JMZ JN1 JN8 JS3 JSA JT1 JTD JTE JTH JTJ JTM JTN
  KL1 KLA KMF KMH KMT KNA KNC KND KNE KPA KPT
  L6T LB3 LBV LC0 LFZ LGW LGX LJU LNN LPS LRW LSH LSJ LVS LVV LVY LYV
  MA1 MA3 MAJ MAK MAL MAT MDH MMB MMC MMS MNB MNT MPA MR0 MRH
  NLA NLH NM0 NM4 NMT PL1
  SAD SAJ SAL SAR SB1 SBM SCA SCB SCC SCF SDP SFA SHH SHS SJA SJK SJN SUF
  TMA TMB TRU TSM U5Y U6Y UU1
  VF1 VF3 VF6 VF7 VFA VNK VNV VR1 VR3 VR7 VS6 VSK VSS VWA VXE VXK VYF
  W0L W0V W1A W1K W1N W1V WAP WAU WBA WBS WBX WBY WDB WDC WDD WDF WF0 WMA WME WMW WMZ
  WP0 WP1 WUA WV1 WV2 WV3 WV4 WVG WVW
  XLR XMC XP7 YAR YS3 YSM YV1 YV4 ZAA ZAC ZAM ZAR ZCF ZFA ZFF ZHW ZLA ZN6 ZPB
`
  .trim()
  .split(/\s+/);

/** North America has too many identifiers to list, and its check digit is a stronger test. */
const NORTH_AMERICAN_PATTERN = /^([1-5]|7[A-Z])/;
const UNLISTED_LIKELIHOOD = 0.1;

export const getManufacturerLikelihood = (vin) =>
  COMMON_IDENTIFIERS.includes(vin.slice(0, 3)) || NORTH_AMERICAN_PATTERN.test(vin)
    ? 1
    : UNLISTED_LIKELIHOOD;
