export const levies = {
  customsValue: "Nilai pabean",
  duty: "Bea masuk",
  vat: "PPN",
  incomeTax: "PPh",
  otherTaxes: "Pajak lain",
  taxes: "Pajak impor",
  total: "Total bea masuk dan pajak",
  sum: "Total",
};

export const calculator = {
  title: "Kalkulator Bea Masuk",
  disclaimer:
    "Hanya simulasi dan tidak mengikat. Jumlah akhir mengikuti penetapan resmi Bea Cukai.",
  noRates: "Belum ada kurs tersimpan",
  offline: {
    title: "Sambungkan ke internet dulu",
    message:
      "Anda sedang offline, dan kalkulator perlu kurs serta tarif minggu ini. Setelah itu bisa dipakai tanpa internet.",
  },
  goodsValue: "Harga barang",
  valueHint: "Harga sebelum voucer, atau harga pasar untuk hadiah",
  category: "Kategori barang",
  searchCategories: "Cari kategori",
  categoryExamples: "Coba “sepatu” atau “parfum”",
  noCategoryMatch: "Tidak ada yang cocok. Barang tanpa kategori khusus termasuk barang umum.",
  dutyBadge: "BM {{rate}}",
  itemNumber: "Barang {{number}}",
  addItem: "Tambah barang lain",
  itemLimit: "Maksimal {{maxCount}} barang per paket. Jumlahkan barang yang kategorinya sama.",
  freight: "Ongkos kirim",
  insurance: "Asuransi",
  noInsurance: "Tidak ada asuransi di invoice?",
  useDefaultInsurance: "Pakai 0,5%",
  carrierFees: "Biaya jasa kiriman",
  carrierFeesHint: "Biaya penanganan atau gudang yang ditagih saat pengantaran",
  calculate: "Hitung",
  dismissFailure: "Mengerti",
  failures: {
    aboveValueLimit: {
      title: "Tarif flat tidak berlaku",
      message:
        "Harga barang ini {{value}}, di atas batas tarif flat {{limit}}. Bea Cukai memakai tarif kode HS tiap barang lewat dokumen PIBK atau PIB, jadi Tiba tidak menghitung totalnya. Minta perkiraan biaya ke jasa kiriman sebelum memesan.",
    },
    amountTooLarge: {
      title: "Nominal terlalu besar",
      message: "Periksa apakah harga barang, ongkos kirim, atau asuransi kelebihan digit.",
    },
    missingRate: {
      title: "Kurs mata uang ini tidak ada",
      message:
        "Kurs tersimpan tidak memuat {{currency}}. Konversikan harganya ke dolar AS, lalu pilih USD.",
    },
    missingTariffRule: {
      title: "Tarif kategori ini tidak ada",
      message: "Salah satu kategori sudah tidak ada di tabel tarif. Pilih kategori lain.",
    },
  },
};

export const estimate = {
  title: "Perkiraan Anda",
  surcharge: "{{percentage}} dari nilai pabean",
  nothingToPay: "Barang ini bebas bea masuk dan pajak",
  exemption: {
    title: "Bebas bea masuk",
    message: "Kiriman senilai hingga {{threshold}} tidak kena bea masuk. PPN bisa tetap dipungut.",
  },
  totalCost: "Total biaya",
  totalCostDetail: "Barang, ongkir, dan pajak",
  stepsDetail: "Tiap langkah dan aturannya",
  attachDetail: "Bandingkan dengan tagihan resmi nanti",
  recalculate: "Hitung ulang dengan kurs hari ini",
  recalculateDetail: "Perkiraan tersimpan tidak berubah",
  rateSource: "{{rate}}, berlaku {{period}}",
  ruleSource: "{{regulation}}, berlaku sejak {{date}}",
  unnamedRegulation: "Aturan tarif",
  reliefs:
    "Tidak dihitung: fasilitas untuk kiriman pekerja migran, jemaah haji, dan hadiah penghargaan internasional.",
  share: "Bagikan hasil",
  shareTitle: "Perkiraan bea masuk dari Tiba",
  saved: "Perkiraan disimpan",
  deleted: "Perkiraan dihapus",
  limitReached: "Maksimal {{maxCount}} perkiraan tersimpan. Hapus salah satu dulu.",
  savedTitle: "Perkiraan tersimpan",
  savedDetail: "Bea masuk dan pajak menurut simulasi pada hari disimpan.",
  noSaved: {
    title: "Belum ada perkiraan tersimpan",
    message:
      "Simpan hasil hitungan untuk membandingkan harga atau mencocokkannya dengan tagihan nanti.",
    action: "Buat perkiraan",
  },
};

export const steps = {
  title: "Cara menghitungnya",
  roundedUp: "Dibulatkan ke atas",
  rules: {
    customsValue: "Harga barang, ongkos kirim, dan asuransi, dikalikan kurs pajak mingguan.",
    duty: "Tarif kategori dikalikan nilai pabean, dibulatkan ke atas ke ribuan rupiah.",
    exempt: "Nilai kiriman masih dalam batas pembebasan, jadi tarifnya 0%.",
    vat: "Dihitung dari nilai pabean ditambah bea masuk sebelum pembulatan.",
    incomeTax: "Dasarnya sama dengan PPN, dan hanya untuk kategori tertentu.",
    total:
      "Bea Cukai hanya membulatkan bea masuk, jadi tagihan bisa sedikit lebih rendah (selisih maksimal Rp 2.000).",
  },
};
